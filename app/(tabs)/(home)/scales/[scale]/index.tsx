import { ScaleFormScreen } from '@/features/scales/form/scale-form-screen';
import { withScaleParam } from '@/features/scales/with-scale-param';

export default withScaleParam(ScaleFormScreen);
