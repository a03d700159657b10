import Section from '../ui/Section';
import Text from '../ui/Text';
import ExportGuide from './ExportGuide';
import ImportOutcomes from './ImportOutcomes';

export default function ImportIntro() {
  return (
    <>
      <Text>
        Rated films somewhere else? Don’t swipe them all again. What you’ve said in Thumbwar stays.
      </Text>
      <ExportGuide title="Get your file" />
      <Section title="What your films become">
        <ImportOutcomes />
      </Section>
    </>
  );
}
