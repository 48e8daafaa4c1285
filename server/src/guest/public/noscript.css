.requires-script {
  display: none !important;
}

.hero.has-map {
  display: block;
}
.has-map .stops {
  display: flex;
}
