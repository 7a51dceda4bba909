package app.stampfold

import android.os.Build
import expo.modules.kotlin.exception.Exceptions
import expo.modules.kotlin.modules.Module
import expo.modules.kotlin.modules.ModuleDefinition

/** For src/phone/notifications.ts. Expo finds the class by this file's name. */
class AppPausing : Module() {
  override fun definition() = ModuleDefinition {
    Name("AppPausing")

    // Android 11 has the same switch, but only takes permissions away. Pausing came with 12.
    Function("isOn") {
      val context = appContext.reactContext ?: throw Exceptions.ReactContextLost()
      Build.VERSION.SDK_INT >= Build.VERSION_CODES.S && !context.packageManager.isAutoRevokeWhitelisted
    }
  }
}
