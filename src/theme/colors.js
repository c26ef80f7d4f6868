const SHARED_COLORS = {
  action: '#FFCB1F',
  onAction: '#14201F',
  hero: '#00665F',
  heroDeep: '#04302F',
  heroHighlight: '#FFDE7A',
  heroBorder: '#FFFFFF66',
  heroTrack: '#FFFFFF33',
  onHero: '#FFFFFF',
  onHeroMuted: '#D9ECEA',
  dangerFill: '#A8123F',
  flame: '#F2662E',
  freeze: '#2F86BF',
  freezeTint: '#DDEFFB',
  scrim: '#04100FA6',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F8F8',
  border: '#E4EAEA',
  borderStrong: '#C3CECD',
  silhouette: '#DCE3E2',
  text: '#14201F',
  textMuted: '#5B6867',
  primary: '#00665F',
  primaryTint: '#E6F6F6',
  primaryBorder: '#8FD6D6',
  accent: '#B8431F',
  danger: '#A8123F',
  toast: '#14201F',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0C1615',
  surface: '#142221',
  surfaceMuted: '#182928',
  border: '#253837',
  borderStrong: '#3F5755',
  silhouette: '#2B403E',
  text: '#EEF5F4',
  textMuted: '#9DB0AE',
  primary: '#5FD4CB',
  primaryTint: '#12302E',
  primaryBorder: '#25615C',
  accent: '#FF9C7A',
  danger: '#FF8FA8',
  toast: '#2F4644',
};

export const HERO_GRADIENT = ['#006E6A', '#00524E', '#04302F'];
export const PROGRESS_GRADIENT = ['#00665F', '#0FB0BC'];
