<resources>
    <color name="ground">#0B0E11</color>
    <color name="colorAccent">#3FD2F0</color>
</resources>
