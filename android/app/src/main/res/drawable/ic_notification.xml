<!-- The paths of assets/icon.svg. The system uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group
        android:translateX="-26"
        android:translateY="-26">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M29.5,40a10.5,10.5 0 1,0 21,0a10.5,10.5 0 1,0 -21,0ZM36.46,39.04l2.14,2.14l5.14,-5.14a1.5,1.5 0 0,1 2.12,2.12l-6.2,6.2a1.5,1.5 0 0,1 -2.12,0l-3.2,-3.2a1.5,1.5 0 0,1 2.12,-2.12ZM68,62.8a5.2,5.2 0 0,1 0,10.4Z" />
        <path
            android:pathData="M40,50v8a10,10 0 0,0 10,10h9M59,68a9,9 0 1,0 18,0a9,9 0 1,0 -18,0Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.2" />
        <path
            android:fillAlpha="0.45"
            android:fillColor="#FFFFFF"
            android:pathData="M58,37.5h18a2.5,2.5 0 0,1 0,5h-18a2.5,2.5 0 0,1 0,-5Z" />
    </group>
</vector>
