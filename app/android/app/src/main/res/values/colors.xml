<resources>
    <color name="icon_ground">#0B0E11</color>
    <color name="ground">#F4F6F7</color>
    <!-- The notifications library finds this one by its name. -->
    <color name="colorAccent">#006A85</color>
</resources>
