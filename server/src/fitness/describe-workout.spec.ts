import { expect, it } from 'vitest';
import { describeWorkout } from './describe-workout.js';

// The type names that react-native-health-connect 4.1 and react-native-health 1.19 report.
const HEALTH_CONNECT_TYPES = `
  OTHER_WORKOUT BACK_EXTENSION BADMINTON BARBELL_SHOULDER_PRESS BASEBALL BASKETBALL BENCH_PRESS
  BENCH_SIT_UP BIKING BIKING_STATIONARY BOOT_CAMP BOXING BURPEE CALISTHENICS CRICKET CRUNCH
  DANCING DEADLIFT DUMBBELL_CURL_LEFT_ARM DUMBBELL_CURL_RIGHT_ARM DUMBBELL_FRONT_RAISE
  DUMBBELL_LATERAL_RAISE DUMBBELL_TRICEPS_EXTENSION_LEFT_ARM DUMBBELL_TRICEPS_EXTENSION_RIGHT_ARM
  DUMBBELL_TRICEPS_EXTENSION_TWO_ARM ELLIPTICAL EXERCISE_CLASS FENCING FOOTBALL_AMERICAN
  FOOTBALL_AUSTRALIAN FORWARD_TWIST FRISBEE_DISC GOLF GUIDED_BREATHING GYMNASTICS HANDBALL
  HIGH_INTENSITY_INTERVAL_TRAINING HIKING ICE_HOCKEY ICE_SKATING JUMPING_JACK JUMP_ROPE
  LAT_PULL_DOWN LUNGE MARTIAL_ARTS PADDLING PARAGLIDING PILATES PLANK RACQUETBALL ROCK_CLIMBING
  ROLLER_HOCKEY ROWING ROWING_MACHINE RUGBY RUNNING RUNNING_TREADMILL SAILING SCUBA_DIVING SKATING
  SKIING SNOWBOARDING SNOWSHOEING SOCCER SOFTBALL SQUASH SQUAT STAIR_CLIMBING
  STAIR_CLIMBING_MACHINE STRENGTH_TRAINING STRETCHING SURFING SWIMMING_OPEN_WATER SWIMMING_POOL
  TABLE_TENNIS TENNIS UPPER_TWIST VOLLEYBALL WALKING WATER_POLO WEIGHTLIFTING WHEELCHAIR YOGA`;
const HEALTH_KIT_TYPES = `
  AmericanFootball Archery AustralianFootball Badminton Baseball Basketball Bowling Boxing
  CardioDance Climbing Cooldown Cricket CrossTraining Curling Cycling Dance DanceInspiredTraining
  DiscSports Elliptical EquestrianSports Fencing FitnessGaming Fishing FunctionalStrengthTraining
  Golf Gymnastics Handball Hiking Hockey Hunting Lacrosse MartialArts MindAndBody
  MixedMetabolicCardioTraining PaddleSports Play Pickleball PreparationAndRecovery Racquetball
  Rowing Rugby Running Sailing SkatingSports SnowSports Soccer SocialDance Softball Squash
  StairClimbing SurfingSports Swimming TableTennis Tennis TrackAndField
  TraditionalStrengthTraining Volleyball Walking WaterFitness WaterPolo WaterSports Wrestling Yoga
  Other Barre CoreTraining CrossCountrySkiing DownhillSkiing Flexibility
  HighIntensityIntervalTraining JumpRope Kickboxing Pilates Snowboarding Stairs StepTraining
  WheelchairWalkPace WheelchairRunPace TaiChi MixedCardio HandCycling`;

it.each([
  ['running', false, 'Outdoor run'],
  ['RUNNING_TREADMILL', false, 'Treadmill run'],
  ['Running', true, 'Treadmill run'],
  ['Cycling', true, 'Indoor ride'],
  ['Yoga', true, 'Yoga'],
  ['TraditionalStrengthTraining', false, 'Strength training'],
  ['EXERCISE_TYPE_999', false, 'Workout'],
  ['constructor', false, 'Workout'],
])('names %s (indoor: %s) %s', (type, isIndoor, expectedName) => {
  expect(describeWorkout(type, isIndoor).displayName).toBe(expectedName);
});

it.each([
  ['Health Connect', HEALTH_CONNECT_TYPES, 'OTHER_WORKOUT'],
  ['HealthKit', HEALTH_KIT_TYPES, 'Other'],
])('has a specific name for every %s type', (_platform, typeList, unspecifiedType) => {
  const types = typeList.trim().split(/\s+/);

  const unnamedTypes = types.filter((type) => describeWorkout(type).displayName === 'Workout');

  expect(unnamedTypes).toEqual([unspecifiedType]);
});
