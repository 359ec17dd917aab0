const shared = {
  onPlate: '#FFFFFF',
  onPlateMuted: '#C3CAC4',
  platePressed: '#313633',
  caution: '#FFD43B',
  onBright: '#131614',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const light = {
  ...shared,
  ground: '#DFE2DE',
  panel: '#FFFFFF',
  pressed: '#C9CEC8',
  ink: '#131614',
  muted: '#474E49',
  edge: '#666E68',
  rule: '#B9BFB9',
  plate: '#1B1F1D',
  signal: '#FF7A1A',
  good: '#0B612E',
  danger: '#A81710',
};

export const dark = {
  ...shared,
  ground: '#121413',
  panel: '#222624',
  pressed: '#3A403C',
  ink: '#F3F5F1',
  muted: '#B4BCB5',
  edge: '#848D86',
  rule: '#3F4642',
  plate: '#000000',
  signal: '#FF8A33',
  good: '#6FDB96',
  danger: '#FF9C93',
};
