// React Native loads these on first use. With a cold Jest cache, compiling them
// then would use up the first test's time-outs.
const reactNative = require('react-native');

[
  'AccessibilityInfo',
  'ActivityIndicator',
  'FlatList',
  'Image',
  'KeyboardAvoidingView',
  'Modal',
  'PanResponder',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'StatusBar',
  'Switch',
  'Text',
  'TextInput',
  'TouchableOpacity',
].forEach(name => reactNative[name]);
void reactNative.Animated.View;
reactNative.findNodeHandle(null);
