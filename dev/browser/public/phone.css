:root {
  color-scheme: light dark;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

#views,
.view {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

#views {
  background: var(--view-background);
}

#launch-screen {
  display: grid;
  height: 100%;
  place-content: center;
  gap: 16px;
  background: light-dark(#f6f4ee, #0d1312);
  color: light-dark(#59635f, #a0aca8);
  font: 14px system-ui;
  text-align: center;
}

#launch-screen img {
  width: 96px;
  height: 96px;
  border-radius: 22px;
}

#views:not(:empty) ~ #launch-screen {
  display: none;
}

/* Unlike `display: none`, this keeps the layout and the scroll position. */
.invisible {
  visibility: hidden;
}

/*
 * A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads
 * those values from the padding of a hidden element, which this rule overrides.
 */
[style*='env(safe-area-inset-top)'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#status-bar,
#home-bar {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  display: flex;
  overflow: hidden;
  pointer-events: none;
}

#status-bar {
  top: 0;
  height: var(--inset-top, 0);
  align-items: center;
  justify-content: space-between;
  padding: 0 34px 0 46px;
  color: var(--system-bar-color);
  font: 16px Inter-SemiBold;
}

#home-bar {
  bottom: 0;
  height: var(--inset-bottom, 0);
}

#home-bar::after {
  content: '';
  width: 134px;
  height: 5px;
  margin: auto auto 8px;
  border-radius: 3px;
  background: #8a8a8a;
}

body:has([data-view='TestAd']) #status-bar {
  color: white;
}

.blur,
.camera {
  position: absolute;
  inset: 0;
  overflow: clip;
  pointer-events: none;
}

/* Chromium ignores nested rounded clips for a backdrop filter, so it needs its own radius. */
.blur,
:where(:has(> .blur)) {
  border-radius: inherit;
}

.blur {
  backdrop-filter: blur(20px) saturate(1.6);
}

.camera canvas {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.camera.torch-on::after {
  content: '';
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 50% 36%, #fff, transparent 80%);
  mix-blend-mode: overlay;
}

.pager {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: auto hidden;
}

.pager:not(.dragging) {
  scroll-behavior: smooth;
  scroll-snap-type: x mandatory;
}

.pager > div {
  display: flex;
  flex: 0 0 100%;
  flex-direction: column;
  min-width: 0;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}
