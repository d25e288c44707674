<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <!-- Launcher shortcuts -->
    <shortcut
        android:icon="@drawable/ic_shortcut_start_shift"
        android:shortcutId="launcher_start_shift"
        android:shortcutLongLabel="@string/start_shift"
        android:shortcutShortLabel="@string/start_shift">
        <intent
            android:action="com.paydial.action.START_SHIFT"
            android:targetClass="com.paydial.commands.ShortcutActivity"
            android:targetPackage="com.paydial.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_end_shift"
        android:shortcutId="launcher_end_shift"
        android:shortcutLongLabel="@string/end_shift"
        android:shortcutShortLabel="@string/end_shift">
        <intent
            android:action="com.paydial.action.END_SHIFT"
            android:targetClass="com.paydial.commands.ShortcutActivity"
            android:targetPackage="com.paydial.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_earnings"
        android:shortcutId="launcher_earnings"
        android:shortcutLongLabel="@string/earnings_question"
        android:shortcutShortLabel="@string/earnings">
        <intent
            android:action="com.paydial.action.GET_EARNINGS"
            android:targetClass="com.paydial.commands.ShortcutActivity"
            android:targetPackage="com.paydial.app" />
    </shortcut>

    <!-- A feature that matches no inventory entry falls back to opening the app. -->
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="com.paydial.commands.AssistantActivity"
            android:targetPackage="com.paydial.app">
            <parameter
                android:name="feature"
                android:key="feature"
                android:required="true"
                app:shortcutMatchRequired="true" />
        </intent>
        <intent
            android:action="android.intent.action.MAIN"
            android:targetClass="com.paydial.MainActivity"
            android:targetPackage="com.paydial.app" />
    </capability>

    <!-- Inline inventory. The assistant passes the shortcutId, a command type, as "feature". -->
    <shortcut
        android:shortcutId="startShift"
        android:shortcutShortLabel="@string/start_shift">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/start_shift_names" />
        </capability-binding>
    </shortcut>
    <shortcut
        android:shortcutId="endShift"
        android:shortcutShortLabel="@string/end_shift">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/end_shift_names" />
        </capability-binding>
    </shortcut>
    <shortcut
        android:shortcutId="getEarnings"
        android:shortcutShortLabel="@string/earnings">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/earnings_names" />
        </capability-binding>
    </shortcut>

    <!-- Custom intents -->
    <capability
        android:name="custom.actions.intent.START_SHIFT"
        app:queryPatterns="@array/start_shift_queries">
        <intent
            android:action="com.paydial.action.START_SHIFT"
            android:targetClass="com.paydial.commands.AssistantActivity"
            android:targetPackage="com.paydial.app" />
    </capability>
    <capability
        android:name="custom.actions.intent.END_SHIFT"
        app:queryPatterns="@array/end_shift_queries">
        <intent
            android:action="com.paydial.action.END_SHIFT"
            android:targetClass="com.paydial.commands.AssistantActivity"
            android:targetPackage="com.paydial.app" />
    </capability>
    <capability
        android:name="custom.actions.intent.GET_EARNINGS"
        app:queryPatterns="@array/earnings_queries">
        <intent
            android:action="com.paydial.action.GET_EARNINGS"
            android:targetClass="com.paydial.commands.AssistantActivity"
            android:targetPackage="com.paydial.app" />
    </capability>
</shortcuts>
