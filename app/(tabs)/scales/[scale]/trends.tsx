import { TrendsScreen } from '@/features/trends/trends-screen';
import { withScaleParam } from '@/features/scales/with-scale-param';

export default withScaleParam(TrendsScreen);
