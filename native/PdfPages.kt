package app.stampfold

import android.graphics.Bitmap
import android.graphics.Color
import android.graphics.Matrix
import android.graphics.pdf.PdfRenderer
import android.os.ParcelFileDescriptor
import android.util.Base64
import expo.modules.kotlin.modules.Module
import expo.modules.kotlin.modules.ModuleDefinition
import java.io.ByteArrayOutputStream
import java.io.File
import java.net.URI
import java.util.concurrent.Executors
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.asCoroutineDispatcher

/** For src/phone/pdfs.ts. Expo finds the class by this file's name. */
class PdfPages : Module() {
  // PdfRenderer is not thread-safe, and on Expo's shared queue a slow page would hold up other modules.
  private val pdfQueue = CoroutineScope(Executors.newSingleThreadExecutor().asCoroutineDispatcher())
  private val renderers = mutableMapOf<URI, PdfRenderer>()

  override fun definition() = ModuleDefinition {
    Name("PdfPages")

    AsyncFunction("open") { uri: URI -> openFile(uri) }.runOnQueue(pdfQueue)

    AsyncFunction("measurePage") { uri: URI, index: Int -> measurePage(uri, index) }.runOnQueue(pdfQueue)

    AsyncFunction("drawPage") { uri: URI, index: Int, width: Int, height: Int, top: Int ->
      drawPage(uri, index, width, height, top)
    }.runOnQueue(pdfQueue)

    AsyncFunction("close") { uri: URI -> closeFile(uri) }.runOnQueue(pdfQueue)
  }

  private fun openFile(uri: URI): Map<String, Any> {
    val descriptor = ParcelFileDescriptor.open(File(uri), ParcelFileDescriptor.MODE_READ_ONLY)
    val renderer = try {
      PdfRenderer(descriptor)
    } catch (refusal: Exception) {
      descriptor.close()
      return mapOf("isLocked" to (refusal is SecurityException), "pageCount" to 0)
    }

    val pageCount = renderer.pageCount
    if (pageCount > 0) {
      renderers[uri] = renderer
    } else {
      renderer.close()
    }
    return mapOf("isLocked" to false, "pageCount" to pageCount)
  }

  private fun measurePage(uri: URI, index: Int): Map<String, Int> =
    renderers.getValue(uri).openPage(index).use { page ->
      mapOf("width" to page.width, "height" to page.height)
    }

  private fun drawPage(uri: URI, index: Int, width: Int, height: Int, top: Int): String {
    val bitmap = Bitmap.createBitmap(width, height, Bitmap.Config.ARGB_8888)
    try {
      // The paper is not drawn, and would be black in a JPEG.
      bitmap.eraseColor(Color.WHITE)
      renderers.getValue(uri).openPage(index).use { page ->
        val scale = width.toFloat() / page.width
        val transform = Matrix()
        transform.setScale(scale, scale)
        transform.postTranslate(0f, -top.toFloat())
        page.render(bitmap, null, transform, PdfRenderer.Page.RENDER_MODE_FOR_DISPLAY)
      }
      val jpeg = ByteArrayOutputStream()
      bitmap.compress(Bitmap.CompressFormat.JPEG, 85, jpeg)
      return Base64.encodeToString(jpeg.toByteArray(), Base64.NO_WRAP)
    } finally {
      bitmap.recycle()
    }
  }

  // The renderer closes its descriptor.
  private fun closeFile(uri: URI) {
    renderers.remove(uri)?.close()
  }
}
