<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/hero_accent_ripple">
    <item>
        <shape android:shape="oval">
            <gradient
                android:angle="315"
                android:endColor="@color/hero_accent_dark"
                android:startColor="@color/hero_accent_light" />
        </shape>
    </item>
</ripple>
