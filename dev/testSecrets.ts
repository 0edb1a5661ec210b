/** The PINs and the layer key of the sample data and the tests. */
export const TEST_PIN = '246810';
export const OTHER_PIN = '135790';
export const TEST_LAYER_KEY = 'quiet harbour';
