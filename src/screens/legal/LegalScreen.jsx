import {AppText} from '../../components/AppText';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Section} from '../../components/Section';
import {LEGAL_DOCUMENTS} from './legalDocuments';

export function LegalScreen({route}) {
  const {title, summary, sections} = LEGAL_DOCUMENTS[route.params.documentId];

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody hasBottomInset tabIndex={0}>
        <AppText variant="headline" color="primary">
          {summary}
        </AppText>
        {Object.entries(sections).map(([heading, text]) => (
          <Section key={heading} title={heading}>
            <AppText color="textMuted">{text}</AppText>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
