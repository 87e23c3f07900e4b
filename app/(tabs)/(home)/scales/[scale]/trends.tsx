import { withScaleParam } from '@/features/scales/with-scale-param';
import { TrendsScreen } from '@/features/trends/trends-screen';

export default withScaleParam(TrendsScreen);
