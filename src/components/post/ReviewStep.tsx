import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { FC } from 'react';
import { checkListing } from '../../../domain/listing/checkListing';
import { inputOf } from '../../../domain/listing/draft';
import { useWording } from '../../context/LocaleContext';
import { Banner } from '../common/Banner';
import { ListingPreview } from '../detail/ListingPreview';
import type { StepProps } from './CategoryStep';

export const ReviewStep: FC<StepProps> = ({ wizard: { draft } }) => {
  const { t } = useWording();
  const content = checkListing(inputOf(draft), Date.now()).value;
  const media = draft.media.flatMap(({ url, ...item }) =>
    url ? [{ ...item, url }] : [],
  );
  return (
    <>
      <Banner
        icon={ShieldCheckIcon}
        body={t(draft.listingId ? 'post.editNotice' : 'post.reviewNotice')}
      />
      {content ? <ListingPreview body={{ ...content, media }} /> : null}
    </>
  );
};
