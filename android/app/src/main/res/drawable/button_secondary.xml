<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/hero_ripple">
    <item
        android:id="@android:id/mask"
        android:bottom="3dp"
        android:top="3dp">
        <shape>
            <corners android:radius="100dp" />
            <solid android:color="@android:color/white" />
        </shape>
    </item>
    <item
        android:bottom="3dp"
        android:top="3dp">
        <shape>
            <corners android:radius="100dp" />
            <solid android:color="@color/hero_control" />
        </shape>
    </item>
</ripple>
