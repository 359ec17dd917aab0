<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="-1.5">
        <path
            android:fillColor="#FF7A1A"
            android:pathData="M37,80 V76 H39 V67 H40.5 V39 L50.5,29 H67 L73,35 V39 H53 V34 H52.6 L45.5,41.1 V67 H47 V76 H49 V80 Z M61.25,43 H64.75 V59 H61.25 Z M55.2,42.6 L58.5,43.7 L54.2,56.6 L50.9,55.5 Z M70.8,42.6 L75.1,55.5 L71.8,56.6 L67.5,43.7 Z" />
    </group>
</vector>
