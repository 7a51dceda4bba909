import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteDocument } from '@/features/documents';
import { NotFound } from '@/shared/components';

import { ScreenWithTraveller } from '../components/LoadedTravellers';
import { StayRuleForm } from '../rules/StayRuleForm';
import { ruleStrings } from '../strings';
import { describeDocument } from '../utils/labels';
import { placeName } from '../utils/places';

export function VisaRuleScreen(): ReactNode {
  return (
    <RouteDocument>
      {(visa) =>
        visa.type === 'visa' ? (
          <ScreenWithTraveller holderId={visa.holderId}>
            {({ permissions, holder }) => {
              const permission = permissions.find(({ document }) => document.id === visa.id);
              return (
                <StayRuleForm
                  owner={{ documentId: visa.id }}
                  subject={`${holder.name} · ${describeDocument(visa)}`}
                  place={permission?.place}
                  stored={permission?.rule}
                  visa={visa}
                />
              );
            }}
          </ScreenWithTraveller>
        ) : (
          <NotFound title={ruleStrings.notAVisaTitle} message={ruleStrings.notAVisa} />
        )
      }
    </RouteDocument>
  );
}

export function VisaFreeRuleScreen(): ReactNode {
  const { holderId, place } = useLocalSearchParams<{ holderId: string; place: string }>();
  return (
    <ScreenWithTraveller holderId={holderId}>
      {({ visaFreeRules, holder }) => (
        <StayRuleForm
          owner={{ holderId, place }}
          subject={ruleStrings.withoutVisa(placeName(place), holder.name)}
          place={place}
          stored={visaFreeRules.find((rule) => rule.place === place)}
        />
      )}
    </ScreenWithTraveller>
  );
}
