:root {
  color-scheme: light dark;
  background: light-dark(#dfe3e8, #1c1d1f);
  font: 14px/1.4 Outfit-Regular;
}

body {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  margin: 24px;
}

#phone {
  width: 390px;
  height: min(844px, 100vh - 68px);
  min-height: 568px;
  border: 10px solid #111;
  border-radius: 36px;
}

#panel {
  width: 380px;
  max-height: calc(100vh - 48px);
  overflow: auto;
}

h1,
h2,
strong {
  font-family: Outfit-Bold;
  font-weight: normal;
}

h1,
h2,
p {
  margin: 0 0 8px;
}

h1 {
  font-size: 20px;
}

h2 {
  font-size: 15px;
}

section {
  margin-top: 12px;
  padding: 14px;
  border-radius: 14px;
  background: light-dark(#fff, #000);
}

ul {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}

li,
label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 5px 0;
}

small {
  display: block;
  color: light-dark(#565c64, #a0aab5);
  font-size: 12px;
}

pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

summary,
button {
  cursor: pointer;
}

button,
select {
  flex: none;
  padding: 6px 12px;
  border: 0;
  border-radius: 99px;
  font: 13px Outfit-SemiBold;
}

section > button {
  margin: 8px 8px 0 0;
}

button {
  background: #dff23a;
  color: #111;
}
