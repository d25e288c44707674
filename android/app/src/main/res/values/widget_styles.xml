<?xml version="1.0" encoding="utf-8"?>
<!--
    A launcher inflates widgets in a restricted context, which loads no font resource, so they use
    the system font. Text is auto-sized within a bounded box, so that neither a long amount nor a
    large font scale clips it.
-->
<resources>

    <style name="WidgetCard" parent="">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:paddingHorizontal">@dimen/widget_padding_horizontal</item>
        <item name="android:paddingVertical">@dimen/widget_padding_vertical</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:autoSizeMaxTextSize">13sp</item>
        <item name="android:autoSizeMinTextSize">8dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">start|center_vertical</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/hero_text_muted</item>
    </style>

    <style name="WidgetText.Strong">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/hero_text</item>
    </style>

    <style name="WidgetText.Label">
        <item name="android:autoSizeMaxTextSize">12sp</item>
        <item name="android:letterSpacing">0.06</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Figure">
        <item name="android:autoSizeMaxTextSize">36sp</item>
        <item name="android:gravity">start|bottom</item>
        <item name="android:textColor">@color/hero_text</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="HeroButton.Widget">
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:maxLines">1</item>
        <item name="android:textSize">14dp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
