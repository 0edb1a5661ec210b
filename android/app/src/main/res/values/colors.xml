<resources>
    <!-- The Paper theme. -->
    <color name="launch_background">#F6F1E3</color>
    <color name="accent">#1F1D1A</color>
    <color name="ic_launcher_background">#F6F1E3</color>
</resources>
