<!-- The arrows of assets/icon.svg, inside the part that every launcher shape shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="6" android:translateY="6">
        <path android:fillColor="#FFFFFF" android:pathData="M11 8h4.5V5.2L19.6 9.3l-4.1 4.1v-2.8H11zM13 13.4H8.5v-2.8L4.4 14.7l4.1 4.1V16H13z" />
    </group>
</vector>
