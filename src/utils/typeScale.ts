export const fontFamily = {
  regular: 'Poppins-Regular',
  strong: 'Poppins-SemiBold',
};

export const typeScale = {
  caption: {fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 18},
  captionStrong: {fontFamily: fontFamily.strong, fontSize: 12, lineHeight: 18},
  body: {fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 22},
  bodyStrong: {fontFamily: fontFamily.strong, fontSize: 14, lineHeight: 22},
  title: {fontFamily: fontFamily.strong, fontSize: 16, lineHeight: 24},
  header: {fontFamily: fontFamily.strong, fontSize: 18, lineHeight: 26},
  figure: {fontFamily: fontFamily.strong, fontSize: 22, lineHeight: 28},
  brand: {fontFamily: fontFamily.strong, fontSize: 34, lineHeight: 46},
};

export type TextVariant = keyof typeof typeScale;
