package standin

import (
	"net"
	"net/textproto"
)

// ServeSMTP accepts plain-text SMTP until listener is closed, and sends each raw message to messages.
func ServeSMTP(listener net.Listener, messages chan<- string) {
	for {
		socket, err := listener.Accept()
		if err != nil {
			return
		}
		go receiveMessages(textproto.NewConn(socket), messages)
	}
}

func receiveMessages(connection *textproto.Conn, messages chan<- string) {
	defer func() { _ = connection.Close() }()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		reply = "250 ok"
		switch {
		case err != nil:
			return
		case command == "QUIT":
			reply = "221 closing"
		case command == "DATA" && connection.PrintfLine("354 continue") == nil:
			data, err := connection.ReadDotBytes()
			if err != nil {
				return
			}
			messages <- string(data)
		}
	}
}
