<resources>
    <!-- The Ember theme. -->
    <color name="launch_background">#0E0C09</color>
    <color name="accent">#FFC14D</color>
</resources>
