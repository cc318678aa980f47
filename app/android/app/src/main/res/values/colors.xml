<resources>
    <color name="brand">#3165D4</color>
    <color name="launch">@color/brand</color>
</resources>
