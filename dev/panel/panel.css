@import './car.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#dde2e7, #22262b);
  --card: light-dark(#ffffff, #16181c);
  --text: light-dark(#0f1419, #ffffff);
  --secondary-text: light-dark(#536471, #8b98a5);
  --outline: light-dark(#808e9b, #62707c);
  --blue: light-dark(#0b6bb0, #1da1f2);
  --height: min(844px, 100dvh - 48px);
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Inter-Medium,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: var(--height);
  border: 0;
  border-radius: 28px;
  box-shadow:
    0 0 0 8px #0f1419,
    0 0 0 9px #62707c,
    0 16px 40px rgb(0 0 0 / 30%);
}

#panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 560px;
  height: var(--height);
  overflow-y: auto;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
.card header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}
h1,
h2 {
  flex: 1;
  margin: 0;
  font: 16px/24px Inter-Bold;
  white-space: nowrap;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
}
code {
  font: 12px/20px JetBrainsMono-Medium;

  overflow-wrap: anywhere;
}

input[type='number'] {
  width: 56px;
  padding: 4px 8px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  font: inherit;
}

input[role='switch'] {
  appearance: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 7.5px, transparent 8px) left / 22px no-repeat
    var(--outline);
  cursor: pointer;
}

input[role='switch']:checked {
  background-color: var(--blue);
  background-position: right;
}

.pill {
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: none;
  color: inherit;
  font-family: Inter-SemiBold;
  font-size: inherit;
  cursor: pointer;
}

.log {
  flex: 1;
  min-height: 120px;
  overflow-y: auto;
}
.log p,
.log time {
  color: var(--secondary-text);
}
.log ol {
  margin: 8px 0 0;
  padding: 0;
}
.log li {
  display: flex;
  gap: 12px;
}
.log time {
  flex: none;
  font-variant-numeric: tabular-nums;
}

@media (max-width: 1000px) {
  #panel {
    display: none;
  }
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
}
