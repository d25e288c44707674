<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_radius" />
    <gradient
        android:centerX="1"
        android:centerY="0"
        android:endColor="@color/hero_gradient_end"
        android:gradientRadius="200dp"
        android:startColor="@color/hero_gradient_start"
        android:type="radial" />
</shape>
