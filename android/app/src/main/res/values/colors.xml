<resources>
  <color name="accent">#4A7C35</color>
  <color name="window_background">#F7FAE8</color>
  <color name="launch_background">#2B4D21</color>
</resources>
