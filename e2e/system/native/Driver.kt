import app.urgentnudge.ringing.ledger.*
import java.io.File

// Reads one command a line. Each opens the ledger's file afresh, as after the app was killed.

private fun run(ledger: Ledger, command: String, fields: Fields, setting: Fields) {
  when (command) {
    "look" -> {}
    "setWords" -> ledger.setWords(fields)
    "setAccount" -> ledger.setAccount(fields)
    "setServerTime" -> ledger.setServerTime(fields.getValue("time").toLong())
    "receive" -> Push.of(fields)?.let { ledger.receive(it, setting["canNotify"] == "true", setting["inFront"] == "true") }
    "ring" -> ledger.ring(fields)
    "silence" -> ledger.silence(fields.getValue("id"), fields.getValue("round").toInt())
    "notify" -> ledger.notify(fields)
    "dismiss" -> ledger.dismiss(fields.getValue("tag"))
    "acknowledge" -> ledger.acknowledge(Ref.of(fields))
    "see" -> ledger.see(Ref.of(fields))
    "forgetAcknowledgement" -> ledger.forgetAcknowledgement(Ref.of(fields))
    "sendReceipts" -> ledger.receipts.filter { postReceipt(ledger.account, it) }.forEach { ledger.forgetReceipt(it) }
    else -> error("Unknown command $command")
  }
}

private fun describe(ledger: Ledger): List<Pair<String, Fields>> =
  ledger.queue.map {
    val facts = mapOf("sound" to it.sound, "mascot" to it.mascot, "remainingMs" to "${ledger.remainingMs(it)}")
    "rings" to it.ref.fields() + it.text.fields() + facts
  } +
    ledger.acknowledgements.map { "acknowledgements" to it.fields() } +
    ledger.receipts.map { "receipts" to mapOf("call" to it.call, "body" to it.body) } +
    ledger.effects.map {
      when (it) {
        is Effect.Show -> {
          val notice = it.notice
          val facts = mapOf("tag" to notice.tag, "quiet" to "${notice.quiet}", "acknowledges" to notice.nudge?.id.orEmpty())
          "shown" to notice.text.fields() + facts
        }
        is Effect.Hide -> "hidden" to mapOf("tag" to it.tag)
        else -> "signals" to mapOf("name" to "$it")
      }
    }

fun main() {
  while (true) {
    val (_, setting) = decodeRecord(readlnOrNull() ?: return)
    val (command, fields) = decodeRecord(readln())
    val now = Moment(setting.getValue("boot").toInt(), setting.getValue("elapsedMs").toLong())
    val (records, _) =
      LedgerFile(File(setting.getValue("file"))).change(now) {
        run(it, command, fields, setting)
        describe(it)
      }
    println(records.joinToString("\t") { (kind, record) -> encodeRecord(kind, record) })
  }
}
