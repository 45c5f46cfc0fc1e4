/* main.ts defines the custom properties from the app's theme. */

@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Cinzel;
  font-weight: 700;
  src: url('@expo-google-fonts/cinzel/700Bold/Cinzel_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

:root {
  color-scheme: dark;
  accent-color: var(--accent);
  scrollbar-color: var(--border) transparent;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 1px;
}

body {
  width: 380px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 16px 10px 12px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

main {
  padding: 16px 16px 0;
}

footer {
  padding: 12px 16px;
  text-align: center;
}

h1,
h2 {
  font:
    700 20px/1.25 Cinzel,
    serif;
}

h1 {
  flex: 1;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--textMuted);
  font-size: 13px;
}

button,
input[type='search'] {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--borderRadius);
  font: inherit;
}

button {
  font-weight: 600;
  cursor: pointer;
}

button:enabled:hover {
  filter: brightness(1.08);
}

button:enabled:active {
  opacity: 0.75;
}

input[type='search'] {
  flex: 1;
  min-width: 0;
  border: 1px solid var(--border);
  background: var(--surface);
  color: inherit;
}

input::placeholder {
  color: var(--textMuted);
}

input[type='checkbox'] {
  flex: none;
  width: 20px;
  height: 20px;
}
