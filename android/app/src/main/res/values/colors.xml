<!-- These and values-night/colors.xml mirror src/theme/colors.ts. -->
<resources>
    <color name="background">#F4F5F7</color>
    <color name="accent">#005D8F</color>
    <color name="icon_background">#FFD600</color>
</resources>
