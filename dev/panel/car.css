.car {
  display: flex;
  flex-direction: column;
  height: 400px;
  margin-top: 12px;
  overflow-y: auto;
  border-radius: 12px;
  background: #000;
  color: #fff;
}

.car i {
  flex: none;
  width: 28px;
  font: 28px/28px MaterialDesignIcons;
  text-align: center;
}

.car-row {
  display: flex;
  flex: none;
  align-items: center;
  gap: 16px;
  min-height: 56px;
  margin: 0;
  padding: 4px 20px;
  border: 0;
  border-bottom: 1px solid #2f3336;
  background: none;
  color: inherit;
  font: 17px/22px Inter-Medium;
  text-align: left;
}

button.car-row:hover {
  background: #16181c;
  cursor: pointer;
}
h3.car-row i {
  border-radius: 8px;
  background: #1da1f2;
  color: #0f1419;
  font-size: 18px;
}
.car small {
  display: block;
  color: #8b98a5;
  font: 14px/20px Inter-Regular;
}
.car .green {
  color: #4caf50;
}
.car .yellow {
  color: #ff9800;
}
.car .red {
  color: #ff6b60;
}

.car-message,
.car-confirm {
  margin: auto;
  padding: 20px;
  font-size: 17px;
  text-align: center;
}
.car-message {
  color: #8b98a5;
}
.car-confirm i {
  font-size: 56px;
  line-height: 56px;
}
.car-confirm p {
  margin: 12px 0 24px;
  font-size: 22px;
  line-height: 28px;
}
.car-confirm .pill {
  min-width: 140px;
  margin: 0 8px;
  padding: 14px 24px;
}
.car-confirm .primary {
  border-color: #1da1f2;
  background: #1da1f2;
  color: #0f1419;
}
