import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { isPhotoRecord } from '../../utils/clockRecords';
import { RecordRow } from './RecordRow';

const PREVIEW_COUNT = 4;

/** Lists the device's unsent times while nobody is signed in, so that a checker can enter them. */
export function UnsentRecordsCard() {
  const allRecords = useStore(useRuntime().outbox.store, (state) => state.records);
  const records = allRecords.filter((record) => !isPhotoRecord(record));
  const [isListOpen, setIsListOpen] = useState(false);
  if (records.length === 0) return null;

  const title = t('clock.unsent.title', { count: records.length });
  return (
    <Column>
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        title={title}
        message={t('clock.unsent.message')}
      />
      <Card divided>
        {records.slice(0, PREVIEW_COUNT).map((record) => (
          <RecordRow key={record.key} record={record} />
        ))}
        {records.length > PREVIEW_COUNT && (
          <Button
            mode="text"
            label={t('clock.unsent.showAll', { count: records.length })}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </Card>
      {isListOpen && (
        <Sheet title={title} onClose={() => setIsListOpen(false)} isTall hasOwnScroll>
          <VirtualList
            data={records}
            keyExtractor={(record) => record.key}
            renderItem={({ item }) => <RecordRow record={item} />}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </Column>
  );
}
