import { type ReactNode, useState } from 'react';

import { formatDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { OptionRow, Row, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';

import { copiedDateFormat, DATE_FORMATS, useDateFormat } from '../hooks/useDateFormat';
import { strings } from '../strings';

// Its day cannot be taken for a month.
const EXAMPLE_DATE = '2030-12-31';

export function DateFormatRow(): ReactNode {
  const chosen = useDateFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const { mutate: choose } = useWrite(
    ({ database }, format: string) => copiedDateFormat.write(database, format),
    { onSuccess: () => setIsChoosing(false) },
  );

  return (
    <>
      <Row
        icon={icons.calendar}
        title={strings.dateFormat}
        value={formatDate(EXAMPLE_DATE, chosen)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={strings.dateFormat} onClose={() => setIsChoosing(false)}>
          <Section>
            {DATE_FORMATS.map((format) => (
              <OptionRow
                key={format}
                title={formatDate(EXAMPLE_DATE, format)}
                isSelected={format === chosen}
                onPress={() => choose(format)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
