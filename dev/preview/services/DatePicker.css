.system-picker {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(0 0 0 / 50%);
  color-scheme: light dark;
}

.system-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  width: 240px;
  padding: 24px;
  border-radius: 28px;
  background: light-dark(#fff, #222);
  color: CanvasText;
  font: 18px Outfit-SemiBold;
}

.system-picker label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.system-picker input,
.system-picker button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid GrayText;
  border-radius: 14px;
  background: none;
  font: 16px Outfit-Medium;
}
