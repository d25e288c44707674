<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_radius">24dp</dimen>
    <dimen name="widget_padding_horizontal">16dp</dimen>
    <dimen name="widget_padding_vertical">14dp</dimen>
    <dimen name="widget_line_height">18dp</dimen>
    <dimen name="widget_gap">6dp</dimen>
</resources>
