#notifications {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
  max-width: 414px;
  margin: 0 auto;
}

#notifications button {
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #e9eaee;
  color: #050505;
  font: 14px/20px Nunito-SemiBold;
  text-align: left;
  cursor: pointer;
}

#notifications strong {
  font: 16px/22px Nunito-ExtraBold;
}
