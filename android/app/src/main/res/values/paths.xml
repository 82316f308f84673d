<resources>
    <!-- The path in assets/icon.svg, on its grid of 96 by 96. -->
    <string name="lark_path" translatable="false">M14,44 l24,6 c7,0 11,-5 13,-13 l-6,-14 l13,5 c8,-2 14,2 16,8 l9,3 l-9,4 c1,17 -9,28 -25,28 c-15,0 -27,-11 -35,-27 z M35,56 c11,2 19,0 26,-7 c-1,13 -16,18 -26,7 z M62.6,37 a2.4,2.4 0 1 0 4.8,0 a2.4,2.4 0 1 0 -4.8,0 z</string>
</resources>
