import { type DynamicModule, Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CapabilitiesModule } from './capabilities/capabilities.module.js';
import { CheckInsModule } from './check-ins/check-ins.module.js';
import { CoachModule } from './coach/coach.module.js';
import { type AppDependencies, CoreModule } from './core.module.js';
import { DaysModule } from './days/days.module.js';
import { ExportModule } from './export/export.module.js';
import { FoodsModule } from './foods/foods.module.js';
import { ForecastModule } from './forecast/forecast.module.js';
import { GoalsModule } from './goals/goals.module.js';
import { HealthSyncModule } from './health-sync/health-sync.module.js';
import { HomeModule } from './home/home.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { MealParsingModule } from './meal-parsing/meal-parsing.module.js';
import { MealsModule } from './meals/meals.module.js';
import { OnboardingModule } from './onboarding/onboarding.module.js';
import { ProbesModule } from './probes/probes.module.js';
import { RestaurantAlertsModule } from './restaurant-alerts/restaurant-alerts.module.js';
import { SubscriptionModule } from './subscription/subscription.module.js';
import { TimelineModule } from './timeline/timeline.module.js';
import { UsersModule } from './users/users.module.js';
import { WeighInsModule } from './weigh-ins/weigh-ins.module.js';

@Module({
  imports: [
    AccountDeletionModule,
    AuthModule,
    CapabilitiesModule,
    CheckInsModule,
    CoachModule,
    DaysModule,
    ExportModule,
    FoodsModule,
    ForecastModule,
    GoalsModule,
    HealthSyncModule,
    HomeModule,
    ImportsModule,
    MealParsingModule,
    MealsModule,
    OnboardingModule,
    ProbesModule,
    RestaurantAlertsModule,
    SubscriptionModule,
    TimelineModule,
    UsersModule,
    WeighInsModule,
  ],
})
export class AppModule {
  static register(dependencies: AppDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
