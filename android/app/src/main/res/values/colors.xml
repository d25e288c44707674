<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F5F8F7</color>
    <color name="surface">#FFFFFF</color>
    <color name="primary">#08786A</color>
    <color name="bootsplash_background">#072F2B</color>

    <!-- The hero card, which the widget and the reply dialog use. -->
    <color name="hero_gradient_start">#0F5A4F</color>
    <color name="hero_gradient_end">#072F2B</color>
    <color name="hero_text">#F2FBF8</color>
    <color name="hero_text_muted">#A5C9C1</color>
    <color name="hero_control">#24FFFFFF</color>
    <color name="hero_ripple">#40FFFFFF</color>
    <color name="hero_accent">#55E0BC</color>
    <color name="hero_accent_light">#7DF0D0</color>
    <color name="hero_accent_dark">#3CCFAE</color>
    <color name="hero_accent_ripple">#4004211D</color>
    <color name="hero_on_accent">#04211D</color>
    <color name="hero_night">#C2C4FF</color>
    <color name="hero_overtime">#F7B546</color>

    <color name="segment_base">#12A58F</color>
    <color name="segment_night">#6B6FF0</color>
    <color name="segment_overtime">#E8940F</color>
</resources>
