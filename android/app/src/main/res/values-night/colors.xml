<resources>
  <color name="accent">#8FC46C</color>
  <color name="window_background">#10150B</color>
  <color name="launch_background">#10150B</color>
</resources>
