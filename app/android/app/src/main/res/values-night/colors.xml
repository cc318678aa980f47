<resources>
    <color name="launch">#172B5C</color>
</resources>
