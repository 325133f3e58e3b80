import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { Dimensions, TextInput } from 'react-native';

import { createPreviewServices } from './createPreviewServices';
import App from '../../App';

// Inter stands in for the phone's system font. "Segoe UI" is in react-native-web's system font stack.
const FONT_FILES_BY_WEIGHT = {
  400: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  500: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  600: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  700: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  800: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
};
for (const [weight, fontFile] of Object.entries(FONT_FILES_BY_WEIGHT)) {
  document.fonts.add(
    new FontFace('Segoe UI', `url("${Asset.fromModule(fontFile).uri}")`, { weight, sizeAdjust: '96%' }),
  );
}

// The bottom sheet calls this method. Remove the line when react-native-web implements it.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const services = createPreviewServices();

// react-native-web always reports a scale of 1, and the large-text screenshots need their own.
Dimensions.get('window').fontScale = window.previewFontScale ?? 1;

registerRootComponent(() => <App services={services} />);
