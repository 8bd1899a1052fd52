<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/ by "npm run build:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1728"
    android:viewportHeight="1728">
    <group
        android:translateX="352"
        android:translateY="352">
        <path
            android:name="highlighted-line"
            android:pathData="M370 624h260"
            android:strokeColor="#000000"
            android:strokeWidth="44"
            android:strokeLineCap="round" />
        <path
            android:name="letters"
            android:pathData="M397.3 550L330.5 550L330.5 533.6L341.9 531.5Q346.9 530.2 349.4 527.6Q351.9 524.9 354.5 517.3L409.2 364.9L445.6 364.9L500.3 517.8Q502.9 524.9 504.9 527.6Q506.9 530.2 512.1 531.3L522.2 533.4L522.2 550L442.7 550L442.7 533.6L456.2 531.8Q461.2 531 462.4 528Q463.6 524.9 461.5 518.6L452.5 491.9L386.7 491.9L378 517.5Q376.2 522.8 376.6 526.8Q377 530.7 384.4 531.8L397.3 533.9L397.3 550M420 394.2L393.1 473.2L446.7 473.2L421.1 394.2L420 394.2M572.1 553.7Q554.1 553.7 543.6 543.9Q533 534.2 533 517.8Q533 502.7 540.8 493.8Q548.6 484.8 565.3 480.4Q582.1 476.1 609.3 474.8L609.3 456.8Q609.3 446.8 606.8 440.2Q604.3 433.6 599 430.4Q593.7 427.2 584.5 427.2Q577.9 427.2 571.5 429.2Q565.2 431.2 561.8 434.4Q564.2 438.3 565.7 441.4Q567.3 444.4 568.1 446.4Q568.9 448.4 568.9 449.9Q568.9 455.5 564.2 459.2Q559.4 462.9 551.2 462.9Q543 462.9 538.7 458.8Q534.3 454.7 534.3 447.8Q534.3 437.8 541.7 429.6Q549.1 421.4 561.8 416.5Q574.4 411.7 590.3 411.7Q608.5 411.7 620.5 416.9Q632.5 422.2 638.3 433.2Q644.1 444.1 644.1 460.8L644.1 519.6Q644.1 525.7 646.8 528.6Q649.4 531.5 655 531.5Q657.9 531.5 660.5 531Q663.2 530.5 666.3 529.4L669.5 542.3Q664.2 546.8 656.3 550.3Q648.4 553.7 640.7 553.7Q628.3 553.7 621.3 547.8Q614.3 541.8 612.7 531Q608.5 537.9 602.8 543Q597.2 548.2 589.5 550.9Q581.8 553.7 572.1 553.7M585.8 532.6Q592.7 532.6 597.9 529.7Q603.2 526.8 606.3 521.5Q609.3 516.2 609.3 509.3L609.3 490.6Q595.3 490.6 586.1 493.1Q576.8 495.6 572.5 500.8Q568.1 505.9 568.1 514.1Q568.1 522.5 572.7 527.6Q577.4 532.6 585.8 532.6"
            android:fillColor="#000000" />
        <path
            android:name="rim"
            android:pathData="M208 484a292 292 0 1 0 584 0a292 292 0 1 0 -584 0ZM715 699l60 60"
            android:strokeColor="#000000"
            android:strokeWidth="56"
            android:strokeLineCap="round" />
        <path
            android:name="grip"
            android:pathData="M776 760l68 68"
            android:strokeColor="#000000"
            android:strokeWidth="104"
            android:strokeLineCap="round" />
    </group>
</vector>
