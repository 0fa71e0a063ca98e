import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { space } from '../../constants/theme';
import { AppText } from '../AppText';

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <AppText variant="section" role={undefined}>
        {commonText.appName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
