<!-- The inset keeps the record inside the safe zone, the central 66 of 108 dp. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_background" />
    <foreground>
        <inset android:drawable="@drawable/step_record" android:inset="21%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/step_record_monochrome" android:inset="21%" />
    </monochrome>
</adaptive-icon>
