<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/plate</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/lamp_mark</item>
    </style>
</resources>
