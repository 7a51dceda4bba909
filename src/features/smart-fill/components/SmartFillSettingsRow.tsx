import { type ReactNode, useState } from 'react';

import { usePhoneChange, useStored } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { OptionRow, Row, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';

import { allowsCloud, usesCloudQuery } from '../services/cloudFill';
import { strings } from '../strings';

const { device, cloud, noServer } = strings.mode;

export function SmartFillSettingsRow(): ReactNode {
  const hasServer = useServices().network.apiUrl !== null;
  const { data: usesCloud, isSuccess } = useStored(usesCloudQuery);
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = usePhoneChange(
    ({ secrets }, allows: boolean) => allowsCloud.write(secrets, allows),
    {
      onSuccess: () => setIsChoosing(false),
    },
  );
  const mode = usesCloud ? cloud : device;

  return (
    <>
      <Row
        icon={icons.sparkle}
        title={strings.title}
        value={isSuccess ? mode.name : undefined}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={strings.title} onClose={() => setIsChoosing(false)}>
          <Section note={hasServer ? undefined : noServer}>
            <OptionRow
              {...device.option}
              isSelected={mode === device}
              onPress={() => choose.mutate(false)}
            />
            {hasServer && (
              <OptionRow
                {...cloud.option}
                isSelected={mode === cloud}
                onPress={() => choose.mutate(true)}
              />
            )}
          </Section>
        </Sheet>
      )}
    </>
  );
}
