package app.stampfold

import android.os.SystemClock
import expo.modules.kotlin.modules.Module
import expo.modules.kotlin.modules.ModuleDefinition

/** For src/phone/clock.ts. Expo finds the class by this file's name. */
class SteadyClock : Module() {
  override fun definition() = ModuleDefinition {
    Name("SteadyClock")

    Function("elapsedMs") { SystemClock.elapsedRealtime().toDouble() }
  }
}
