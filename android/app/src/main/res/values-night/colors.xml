<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#061312</color>
    <color name="surface">#0F211F</color>
    <color name="primary">#55E0BC</color>
    <color name="hero_gradient_end">#0B302B</color>
    <color name="segment_base">#3CCFAE</color>
    <color name="segment_night">#9396FF</color>
    <color name="segment_overtime">#F7B546</color>
</resources>
