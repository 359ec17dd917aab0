<resources>
    <color name="ground">#DFE2DE</color>
    <color name="plate">#1B1F1D</color>
</resources>
