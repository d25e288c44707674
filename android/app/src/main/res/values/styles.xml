<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- The date and time pickers take their colors from colorAccent and the floating background. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="colorBackgroundFloating">@color/surface</item>
        <item name="android:colorBackgroundFloating">@color/surface</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/bootsplash_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="ReplyDialogTheme" parent="@android:style/Theme.Material.Dialog.NoActionBar">
        <item name="android:colorAccent">@color/hero_accent</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="android:windowCloseOnTouchOutside">true</item>
        <item name="android:windowMinWidthMajor">55%</item>
        <item name="android:windowMinWidthMinor">92%</item>
    </style>

    <style name="HeroButton" parent="@android:style/Widget.Material.Button.Borderless">
        <item name="android:background">@drawable/button_secondary</item>
        <item name="android:minHeight">44dp</item>
        <item name="android:minWidth">44dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/hero_text</item>
    </style>

    <style name="HeroButton.Dialog">
        <item name="android:fontFamily">@font/figtree_bold</item>
        <item name="android:minHeight">56dp</item>
        <item name="android:paddingHorizontal">12dp</item>
        <item name="android:paddingVertical">10dp</item>
        <item name="android:textSize">15sp</item>
    </style>
</resources>
