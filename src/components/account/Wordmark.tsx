import { Image, StyleSheet, View } from 'react-native';
import icon from '../../assets/icon.png';
import { commonText } from '../../constants/text/common';
import { sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <Image aria-hidden source={icon} style={styles.icon} />
      <AppText variant="section" role={undefined}>
        {commonText.appName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  icon: { width: sizes.touch, height: sizes.touch },
});
