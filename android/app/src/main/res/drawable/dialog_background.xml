<?xml version="1.0" encoding="utf-8"?>
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="16dp">
    <shape>
        <corners android:radius="28dp" />
        <gradient
            android:centerX="1"
            android:centerY="0"
            android:endColor="@color/hero_gradient_end"
            android:gradientRadius="280dp"
            android:startColor="@color/hero_gradient_start"
            android:type="radial" />
    </shape>
</inset>
