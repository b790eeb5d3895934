import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ReportIllustration } from './ReportIllustration';

export function NewReportCards(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <ReportIllustration />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            For your clinician
          </AppText>
          <AppText variant="small" color="textSecondary">
            The whole picture on page 1, then your attacks, notes and photos.
          </AppText>
        </View>
        <Button
          label="New PDF report"
          icon="document-text-outline"
          onPress={() => navigation.navigate('CreatePdf')}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title="Export CSV"
          description="One row per attack, for a spreadsheet"
          onPress={() => navigation.navigate('CreateCsv')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
});
