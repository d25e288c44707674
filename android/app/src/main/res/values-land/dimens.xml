<?xml version="1.0" encoding="utf-8"?>
<!-- Two launcher rows are only about 115dp high in landscape. -->
<resources>
    <dimen name="widget_padding_vertical">8dp</dimen>
    <dimen name="widget_line_height">15dp</dimen>
    <dimen name="widget_gap">0dp</dimen>
</resources>
